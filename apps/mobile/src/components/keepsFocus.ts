// In a browser, pressing a control takes the focus from the field and so closes the keyboard.

/** Spread on the view around controls that are used in the middle of typing. */
export const keepsFocus: object = {
  onMouseDown: (event: { preventDefault(): void }) => event.preventDefault(),
};
