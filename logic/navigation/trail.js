// A trail is the screens that Back would pass through, from the Library to the
// one in view. Each is {tab, name, params}, with no `tab` if it covers the tabs.

export const HOME = {tab: 'Library', name: 'Library'};

const routesOf = (state) => state.routes.slice(0, state.index + 1);

function screensOfTab({name: routeName, state}) {
  const tab = routeName.replace(/Tab$/, '');
  return state
    ? routesOf(state).map(({name, params}) => ({tab, name, params}))
    : [{tab, name: tab}];
}

/** The trail of React Navigation's root state. Back from another tab leads to the Library's. */
export function trailOf(rootState) {
  const [{state: tabs}, ...over] = routesOf(rootState);
  const passed = tabs ? new Set([tabs.routes[0], tabs.routes[tabs.index]]) : [];
  return [
    ...(tabs ? [...passed].flatMap(screensOfTab) : [HOME]),
    ...over.map(({name, params}) => ({name, params})),
  ];
}

/** The root state that shows `trail`. */
export function stateOf(trail) {
  const routesIn = (place) =>
    trail
      .filter(({tab}) => tab === place)
      .map(({name, params}) => ({name, params}));
  const tabs = [...new Set(trail.map(({tab}) => tab))]
    .filter(Boolean)
    .map((tab) => ({name: `${tab}Tab`, state: {routes: routesIn(tab)}}));
  return {
    routes: [
      {name: 'Tabs', state: {routes: tabs, index: tabs.length - 1}},
      ...routesIn(undefined),
    ],
  };
}
