// A native modal would cover the sheets and toasts, so editors are cards that slide up.
export const EDITOR_OPTIONS = { animation: 'slide_from_bottom' };
