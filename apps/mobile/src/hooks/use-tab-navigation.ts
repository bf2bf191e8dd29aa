import { router, useSegments, type Href } from 'expo-router';

/** Returns a function that opens a route inside the tabs, closing any screen that covers them. */
export function useTabNavigation(): (href: Href) => void {
  const [rootSegment] = useSegments();
  return (href) => {
    if (rootSegment === '(tabs)') router.navigate(href, { withAnchor: true });
    else router.dismissTo(href, { withAnchor: true });
  };
}
