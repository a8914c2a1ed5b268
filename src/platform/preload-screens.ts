/** Gets the other screens ready while the user looks at the first. A phone has them in its bundle. */
export function preloadScreens() {}
