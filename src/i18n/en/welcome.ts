export const welcome = {
  tagline: 'Point at a lamp. Snap your fingers.\nYour watch does the rest.',
  connect: 'Connect hub',
  tryDemo: 'Try demo',
  restore: 'Restore a backup',
  privacy: 'Talks only to your own Home Assistant.',
};
