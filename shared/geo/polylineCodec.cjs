// The package gives Node only a default export and bundlers only named ones; `require` suits both.
const { decode, encode } = require("@googlemaps/polyline-codec");

module.exports = { decode, encode };
