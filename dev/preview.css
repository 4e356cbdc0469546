/* A phone draws neither persistent scroll bars nor a second focus ring around a text field. */
* {
  scrollbar-width: none;
}

input,
textarea {
  outline: none;
}

/* A phone swaps "left" for "right" in a mirrored layout; react-native-web does not. */
[dir='rtl'] [style*='text-align: left'] {
  text-align: right !important;
}
