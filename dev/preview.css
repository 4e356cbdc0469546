/* A phone draws neither persistent scroll bars nor a second focus ring around a text field. */
* {
  scrollbar-width: none;
}

input,
textarea {
  outline: none;
}
