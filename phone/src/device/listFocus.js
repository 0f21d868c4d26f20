/** A phone's screen reader follows the layout, so a list needs no help. */
export const keepFocusInOrder = undefined;
