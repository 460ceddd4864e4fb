module.exports = {
  '*.{js,ts,tsx}': ['eslint --fix --max-warnings 0', 'prettier --write'],
  '*.{css,json,md}': 'prettier --write',
};
