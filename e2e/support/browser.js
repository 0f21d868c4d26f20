import { findChromium } from '../../scripts/programs.js';

export const PHONE_SCREEN = {
  viewport: { width: 390, height: 844 },
  hasTouch: true,
  isMobile: true,
  locale: 'en-US',
};

export const browserOptions = () => ({
  executablePath: findChromium(),
  // The charts need WebGL, which a machine without a graphics card draws in software.
  args: ['--enable-unsafe-swiftshader'],
});
