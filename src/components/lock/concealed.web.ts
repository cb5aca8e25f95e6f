/** Hidden screens keep their size, so that long lists keep their place. */
export const concealed = { visibility: 'hidden', position: 'absolute', inset: 0 };
