import type { FeatureRoutes } from '../../common/index.ts';
import { ChildFormScreen } from './child-form.screen.tsx';
import { ChildrenScreen } from './children.screen.tsx';

export const childrenRoutes: FeatureRoutes = {
  screens: [
    { name: 'Children', component: ChildrenScreen, roles: ['parent'], title: 'children.title' },
    {
      name: 'ChildForm',
      component: ChildFormScreen,
      roles: ['parent'],
      title: (params) => (params?.childId ? 'children.form.editTitle' : 'children.add'),
    },
  ],
};
