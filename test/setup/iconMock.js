// An icon is decorative, and its SVG elements cost about ten components each time it is mounted.
module.exports = function IconMock() {
  return null;
};
