import { screen } from '@testing-library/react-native';

const SPOKEN_PROPS = [
  'aria-label',
  'accessibilityLabel',
  'accessibilityHint',
  'aria-valuetext',
  'placeholder',
];

/** Returns every string that is rendered or given to a screen reader. */
export function listRenderedTexts() {
  return screen.UNSAFE_root.findAll((element) => typeof element.type === 'string')
    .flatMap((element) => [
      ...element.children,
      ...SPOKEN_PROPS.map((name) => element.props[name] as unknown),
    ])
    .filter((text) => typeof text === 'string');
}
