export const scenes = [{ name: 'landscape', tab: 'Map', size: { width: 844, height: 390 } }]
