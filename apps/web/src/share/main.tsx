import { connectTo, createQueryClient } from '@homebell/client';
import { renderPage } from '../common/render-page.tsx';
import { SharePage } from './share-page.tsx';

const [, , token = ''] = location.pathname.split('/');

connectTo({
  baseUrl: location.origin,
  readToken: () => Promise.resolve(null),
  onSignedOut: () => undefined,
});
renderPage(createQueryClient(), <SharePage token={token} />);
