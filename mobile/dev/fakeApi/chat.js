const attachFakeChat = () => {};

module.exports = { attachFakeChat };
