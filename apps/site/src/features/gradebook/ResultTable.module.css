.table :is(input, button) {
  min-height: 2.75rem;
}

.student button {
  padding-block: var(--space-xs);
  color: var(--color-primary);
  font-weight: 800;
  text-align: left;
  overflow-wrap: anywhere;

  &:hover,
  &:active {
    text-decoration: underline;
  }
}

.score {
  white-space: nowrap;
}

.check > span {
  gap: var(--space-xs);
}

.grade {
  font-size: var(--font-card-title);
  overflow-wrap: anywhere;
}

.override input {
  padding-inline: var(--space-xs);
  font-weight: 800;
  text-align: center;
}

.note input {
  text-overflow: ellipsis;
}

@media (width >= 48rem) {
  .table tbody :is(th, td) {
    padding-block: var(--space-sm);
  }

  .student,
  .note {
    width: 21%;
  }

  .check {
    width: 28%;
  }

  .grade,
  .override {
    width: 5.5rem;
  }
}

/* Each row becomes a block with its own labels, in place of the header row. */
@media (width < 48rem) {
  .table thead {
    display: none;
  }

  .table tr {
    display: grid;
    grid-template:
      'student student student score'
      'check check check check'
      'grade override note note'
      / 3.25rem 4.5rem minmax(0, 1fr) auto;
    align-items: baseline;
    column-gap: var(--space-sm);
    padding-block: var(--space-xs) var(--space-lg);

    &:first-child {
      border: 0;
    }
  }

  .table :is(th, td) {
    padding: 0;
  }

  .table [data-label]::before {
    content: attr(data-label);
    display: block;
    margin-top: var(--space-sm);
    color: var(--color-on-surface-variant);
    font-size: var(--font-caption);
    line-height: 1.6;
  }

  .student {
    grid-area: student;
  }

  .score {
    grid-area: score;
  }

  .check {
    grid-area: check;
  }

  .grade {
    grid-area: grade;
    line-height: 2.75rem;
  }

  .override {
    grid-area: override;
  }

  .note {
    grid-area: note;
  }
}
