/* For the browser build only: what Touchable lays over a tap, to catch the second half of a double tap. */
.tap-shield {
  position: fixed;
}
