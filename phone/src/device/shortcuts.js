/** Phones have no keyboard shortcuts. */
export const onShortcut = () => undefined;
