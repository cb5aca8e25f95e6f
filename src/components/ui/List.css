/*
 * In a browser the router gives a covered screen `display: none`. A list would then measure its rows as
 * having no size and lose its place, so a screen that holds one keeps its layout and is only made invisible.
 */
[inert]:has([data-testid='list']) {
  display: flex !important;
  visibility: hidden;
}
