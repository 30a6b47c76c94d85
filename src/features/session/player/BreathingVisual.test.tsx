import '../../../../test/setup/reduceMotion';

import { beginSequence } from '../../../../test/support/flows';
import { getBreathingVisualStyle } from '../../../../test/support/getBreathingVisualStyle';
import { renderApp } from '../../../../test/support/renderApp';
import { advanceTimers } from '../../../../test/support/userActions';

test('with Reduce Motion the breath changes brightness and not size', async () => {
  await renderApp();
  await beginSequence('Focus');

  await advanceTimers(2000);

  expect(getBreathingVisualStyle().opacity).toBeCloseTo(0.67, 1);
  expect(getBreathingVisualStyle().transform).toBeUndefined();
});
