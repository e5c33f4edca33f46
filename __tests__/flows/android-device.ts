// Makes the web build lay itself out as on Android: scaled text, system bars, and a keyboard that covers the tabs.

const UPRIGHT = { top: 24, right: 0, bottom: 24, left: 0 };
/** The camera's notch is on one side, and the three navigation buttons are on the other. */
const SIDEWAYS = { top: 24, right: 48, bottom: 0, left: 32 };

/** `keyboard` is its height when it is up. */
export const DEVICES = {
  small: { width: 360, height: 740, insets: UPRIGHT, keyboard: 300 },
  phone: { width: 390, height: 844, insets: UPRIGHT, keyboard: 320 },
  tablet: { width: 1024, height: 768, insets: UPRIGHT, keyboard: 340 },
  sideways: { width: 740, height: 360, insets: SIDEWAYS, keyboard: 200 },
};

/** Runs in the page before the bundle, and adapts a few of its modules as Metro evaluates them. */
function adaptModules() {
  const device = (globalThis.device = { fontScale: 1, keyboard: 0, keyboardListeners: new Set() });

  // Android scales a text's size and line height, and nothing around it. Its limit holds only the size.
  function scaleText(component) {
    const { render } = component;
    component.render = (props, ref) => {
      if (props.allowFontScaling === false) return render(props, ref);
      const scaled = (size, most = 9) => size && `calc(${size}px * min(var(--font-scale, 1), ${most}))`;
      const { fontSize, lineHeight } = Object.assign({}, ...[props.style].flat(Infinity));
      const sizes = {
        fontSize: scaled(fontSize, props.maxFontSizeMultiplier),
        lineHeight: scaled(lineHeight),
      };
      return render({ ...props, style: [props.style, fontSize && sizes] }, ref);
    };
  }

  // Android's window keeps its height under a keyboard.
  function adaptDimensions(dimensions) {
    const [get, listen] = [dimensions.get, dimensions.addEventListener];
    const adapt = (size) =>
      Object.assign(size, { fontScale: device.fontScale, height: innerHeight + device.keyboard });
    dimensions.get = (name) => adapt(get.call(dimensions, name));
    listen.call(dimensions, 'change', ({ window }) => adapt(window));
  }

  function adapt(exports) {
    const main = Object.getOwnPropertyDescriptor(exports, 'default') && exports.default;
    if (['Text', 'TextInput'].includes(main?.displayName) && main.render) scaleText(main);
    if (typeof main === 'function' && main.set && main.removeEventListener) adaptDimensions(main);
    if ('changeSettings' in exports) device.changeSettings = exports.changeSettings;
    if ('KeyboardControllerNative' in exports) {
      exports.KeyboardEvents.addListener = (name, listener) => {
        const entry = { name, listener };
        device.keyboardListeners.add(entry);
        return { remove: () => device.keyboardListeners.delete(entry) };
      };
    }
  }

  let define;
  const defineAdapted = (factory, ...rest) =>
    define(
      (...scope) => {
        factory(...scope);
        const { exports } = scope[4];
        if (typeof exports === 'object' && exports !== null) adapt(exports);
      },
      ...rest,
    );
  Object.defineProperty(globalThis, '__d', {
    get: () => define && defineAdapted,
    set: (to) => (define = to),
  });
}

/** Runs in the page. It ends once nothing has moved for a few frames. */
async function applySetUp({ insets, fontScale, keyboard, theme }) {
  const { device } = globalThis;
  Object.assign(device, { fontScale, keyboard });
  device.style ??= document.head.appendChild(document.createElement('style'));
  const tabBar = '[role=tablist]:has([aria-label=Profile])';
  const underKeyboard = `${tabBar} { overflow: auto } ${tabBar}.flex-row { display: none }`;
  device.style.textContent = `
    :root { --font-scale: ${fontScale} }
    /* A text gives way to its neighbours only if it is told to. */
    :where([dir=auto]:is(div, h1):not(.shrink, .flex-1)) { flex-shrink: 0; max-width: 100% }
    [dir=auto]:is(.shrink, .flex-1) { min-width: 0 }
    [style*=safe-area-inset] {
      padding: ${insets.top}px ${insets.right}px ${keyboard ? 0 : insets.bottom}px ${insets.left}px !important; transition: none !important
    }
    ${keyboard ? underKeyboard : ''}`;
  if (theme) device.changeSettings({ theme });
  visualViewport.dispatchEvent(new Event('resize'));
  document.querySelector('body > [style*=safe-area-inset]').dispatchEvent(new Event('webkitTransitionEnd'));
  for (const { name, listener } of [...device.keyboardListeners])
    if (name === (keyboard ? 'keyboardDidShow' : 'keyboardDidHide')) listener({ height: keyboard });

  let stillFrames = 0;
  const changes = new MutationObserver(() => (stillFrames = 0));
  changes.observe(document.body, { subtree: true, childList: true, attributes: true });
  while (stillFrames++ < 3) await new Promise(requestAnimationFrame);
  changes.disconnect();
  if (keyboard) document.activeElement.scrollIntoView({ block: 'nearest' });
}

/** Call it before the app opens. The function that it returns changes the set-up in place. */
export async function asAndroid(page) {
  await page.addInitScript(adaptModules);
  await page.emulateMedia({ reducedMotion: 'reduce' });
  return async function setUp({ device, fontScale = 1, hasKeyboard = false, theme }) {
    const { width, height, insets } = DEVICES[device];
    const keyboard = hasKeyboard ? DEVICES[device].keyboard : 0;
    // Told first, so that the app never sees a short window with no keyboard.
    await page.evaluate((to) => (globalThis.device.keyboard = to), keyboard);
    await page.setViewportSize({ width, height: height - keyboard });
    await page.evaluate(applySetUp, { insets, fontScale, keyboard, theme });
  };
}
