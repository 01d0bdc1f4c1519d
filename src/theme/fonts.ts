export const fontFamily = { regular: 'SlabRegular', bold: 'SlabBold' } as const;
