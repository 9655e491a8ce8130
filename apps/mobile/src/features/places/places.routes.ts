import type { FeatureRoutes } from '../../common/index.ts';
import { PlaceFormScreen } from './place-form.screen.tsx';
import { PlacesScreen } from './places.screen.tsx';

export const placesRoutes: FeatureRoutes = {
  screens: [
    { name: 'Places', component: PlacesScreen, roles: ['parent'], title: 'places.title' },
    {
      name: 'PlaceForm',
      component: PlaceFormScreen,
      roles: ['parent'],
      title: (params) => (params?.placeId ? 'places.form.editTitle' : 'places.add'),
    },
  ],
};
