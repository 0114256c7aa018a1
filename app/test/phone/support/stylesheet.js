// Metro compiles the stylesheet. Under Jest the screens have no classes.
module.exports = {};
