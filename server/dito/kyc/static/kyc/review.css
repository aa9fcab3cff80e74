.review,
.review-photos {
  display: grid;
  gap: 0 24px;
  grid-template-columns: repeat(auto-fit, minmax(min(320px, 100%), 1fr));
  max-width: 960px;
}

.review-photos,
.review-audit {
  grid-column: 1 / -1;
}

.review table {
  width: 100%;
}

.review figure {
  margin: 0 0 24px;
}

.review img {
  background: var(--darkened-bg);
  border-radius: 8px;
  height: 300px;
  object-fit: contain;
  width: 100%;
}

.review figcaption {
  color: var(--body-quiet-color);
}

.review-decision {
  display: flex;
  flex-direction: column;
  gap: 10px;
}

.review-decision .button {
  margin-right: 8px;
  padding: 10px 24px;
}

.review-decision .review-approve {
  background: var(--default-button-bg);
}

.review-decision .review-reject {
  background: var(--delete-button-bg);
}
