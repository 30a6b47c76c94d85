import { useSegments } from 'expo-router';
import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

/** Longer than the interval of a double tap, and about as long as a screen transition. */
const GUARD_MS = 400;

/** Absorbs touches just after a screen change, so that a double tap cannot reach the new screen. */
export function TapGuard(): ReactElement | null {
  const [screenName] = useSegments();
  const [settledScreenName, setSettledScreenName] = useState(screenName);

  useEffect(() => {
    const timer = setTimeout(() => setSettledScreenName(screenName), GUARD_MS);
    return () => clearTimeout(timer);
  }, [screenName]);

  if (screenName === settledScreenName) return null;
  return <View collapsable={false} style={StyleSheet.absoluteFill} />;
}
