/** On a phone, a modal window already takes the back button for itself. */
export function useBackGesture(_onBack: () => void) {}
