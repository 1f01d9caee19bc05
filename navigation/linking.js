import { getStackRoutes, getTabRoutes } from './routes';

const mapPathsByName = (routes) => Object.fromEntries(routes.map(({ name, path }) => [name, path]));

export const buildLinking = (routes) => ({
  prefixes: ['tabard://'],
  config: {
    // Puts the tabs beneath a deep-linked screen, so that Back always has a destination.
    initialRouteName: 'Tabs',
    screens: {
      Tabs: { screens: mapPathsByName(getTabRoutes(routes)) },
      ...mapPathsByName(getStackRoutes(routes)),
    },
  },
});
