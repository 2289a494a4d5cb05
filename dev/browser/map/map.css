.map-surface {
  position: absolute;
  inset: 0;
  z-index: 0;
  color-scheme: light;

  &[data-dark='true'] {
    color-scheme: dark;
  }
  &[data-interactive='false'] {
    pointer-events: none;
  }
  & > div {
    height: 100%;
    background: light-dark(#f4f2ee, #1f2022);
    font-family: inherit;
  }
  .leaflet-control-scale-line {
    border-color: light-dark(#666, #a3a3a3);
    border-width: 1px;
    background: none;
    color: light-dark(#555, #b5b5b5);
    text-shadow: none;
  }
  .pin-caption {
    position: absolute;
    left: 50%;
    translate: -50%;
    overflow: hidden;
    color: light-dark(#171717, #ededed);
    font-weight: 600;
    text-align: center;
    text-overflow: ellipsis;
    white-space: nowrap;
    paint-order: stroke;
    -webkit-text-stroke: 4px light-dark(#f4f2ee, #1f2022);
  }
  .area-mean {
    width: 100%;
    height: 100%;
    padding: 0;
    border: 0;
    background: none;
    color: light-dark(#171717, #ededed);
    font: inherit;
    font-size: 14px;
    font-weight: 600;
    cursor: pointer;
  }

  .user-position {
    box-sizing: border-box;
    border: 2px solid #fff;
    border-radius: 50%;
    background: #2f7cf6;
    box-shadow: 0 0 0 8px rgb(47 124 246 / 20%);
  }
}
