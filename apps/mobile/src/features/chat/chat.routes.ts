import type { FeatureRoutes } from '../../common/index.ts';
import { ChatCourier } from './chat-courier.tsx';
import { RideChatScreen } from './ride-chat.screen.tsx';
import { SupportChatScreen } from './support-chat.screen.tsx';

export const chatRoutes: FeatureRoutes = {
  screens: [
    {
      name: 'RideChat',
      component: RideChatScreen,
      roles: ['parent', 'driver'],
      title: 'chat.ride.title',
    },
    {
      name: 'SupportChat',
      component: SupportChatScreen,
      roles: ['parent', 'driver'],
      title: 'chat.support.title',
    },
  ],
  background: [{ component: ChatCourier, roles: ['parent', 'driver'] }],
};
