.tile,
.largeTile {
  display: grid;
  flex: none;
  place-items: center;
  width: var(--size-icon-tile);
  height: var(--size-icon-tile);
  border-radius: var(--radius-tile);
  background: var(--tone-container);
  color: var(--tone);
}

.largeTile {
  --size-icon-tile: 5rem;

  border-radius: var(--radius-sheet);
}
