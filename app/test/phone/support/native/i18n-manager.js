import { isAlive, phone } from '../phone';

/** The direction is read once, as the app loads. */
export default {
  getConstants: () => ({ isRTL: phone.forcesRtl, doLeftAndRightSwapInRTL: true }),
  allowRTL: () => undefined,
  forceRTL(forcesRtl) {
    if (isAlive()) phone.forcesRtl = forcesRtl;
  },
};
