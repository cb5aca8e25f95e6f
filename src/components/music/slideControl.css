.slide-control {
  /* The fill ends under the thumb's centre. */
  --edge: calc(8px + var(--filled) * (100% - 16px));
  appearance: none;
  flex: 1;
  min-width: 0;
  height: 44px;
  margin: 0;
  cursor: pointer;
  background: linear-gradient(to right, var(--strong) var(--edge), var(--hairline) var(--edge)) center / 100%
    4px no-repeat;
}

.slide-control::-webkit-slider-thumb {
  appearance: none;
  width: 16px;
  height: 16px;
  border-radius: 50%;
  background: var(--strong);
}

.slide-control::-moz-range-thumb {
  width: 16px;
  height: 16px;
  border: 0;
  border-radius: 50%;
  background: var(--strong);
}
