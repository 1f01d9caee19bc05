import { createContext, useContext, useMemo } from 'react';

/** The route definitions that the current user's role may open. */
export const RoutesContext = createContext([]);

/** The routes that list `menuName` in their `menus`, merged with that entry and sorted by `order`. */
export function useMenu(menuName) {
  const routes = useContext(RoutesContext);
  return useMemo(
    () =>
      routes
        .filter((route) => route.menus?.[menuName])
        .map((route) => ({ ...route, ...route.menus[menuName] }))
        .sort((a, b) => a.order - b.order),
    [routes, menuName],
  );
}
