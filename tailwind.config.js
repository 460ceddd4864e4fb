const mapValues = require('lodash/mapValues');

const { colors, fonts, radii } = require('./src/theme/tokens.json');

module.exports = {
  content: { relative: true, files: ['./{app,src}/**/*.tsx'] },
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  // Each Inter weight is its own font family, so `font-medium` selects a family, not a weight.
  corePlugins: { fontWeight: false },
  theme: {
    fontFamily: mapValues(fonts, (family) => [family]),
    fontSize: {
      icon: ['11px', '14px'],
      caption: ['13px', '18px'],
      body: ['15px', '22px'],
      label: ['16px', '22px'],
      title: ['20px', '26px'],
      display: ['24px', '30px'],
    },
    extend: { colors, borderRadius: mapValues(radii, (radius) => `${radius}px`) },
  },
};
