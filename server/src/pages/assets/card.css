.card {
  display: grid;
  gap: 16px;
  padding: 16px;
  border-radius: 22px;
  background: var(--surface);
  box-shadow: 0 6px 20px #2a221c1a;
}

.byline {
  display: flex;
  align-items: center;
  gap: 10px;
}

.avatar {
  display: grid;
  flex: none;
  place-items: center;
  width: 36px;
  height: 36px;
  border-radius: 50%;
  background: #3a3a78;
  color: #fbf1e2;
  font-weight: 600;
}

.banner {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 14px;
  min-height: 150px;
  padding: 20px 18px;
  border-radius: 14px;
  background: #23473c;
  color: #f6eedf;
}

.banner h1 {
  margin-block: 8px 4px;
  font-size: clamp(22px, 7vw, 30px);
  letter-spacing: -0.6px;
  line-height: 1.1;
}

.record {
  display: grid;
  flex: none;
  place-items: center;
  width: clamp(72px, 24vw, 104px);
  aspect-ratio: 1;
  border-radius: 50%;
  background:
    radial-gradient(closest-side, #e8b04b 49%, transparent 51%),
    repeating-radial-gradient(#1e1b1a 0 3px, #3e3530 4px, #1e1b1a 5px);
  color: #2a221c;
  font-size: 22px;
  font-weight: 600;
}

.record:not(:has(span))::after {
  content: '';
  width: 8px;
  height: 8px;
  border-radius: 50%;
  background: currentColor;
}

.label {
  font-size: 11px;
  font-weight: 600;
  letter-spacing: 0.88px;
  text-transform: uppercase;
}

.caption {
  color: var(--text-secondary);
  font-size: 14px;
}

blockquote {
  padding: 0 4px 4px;
  font:
    19px/27px Fraunces,
    Georgia,
    serif;
  white-space: pre-line;
}

.entries {
  display: grid;
  gap: 12px;
  padding-left: 26px;
  line-height: 1.3;
}

.entries li {
  padding-left: 6px;
}

.entries li::marker {
  color: var(--accent);
  font-weight: 600;
}

.counts {
  display: flex;
  justify-content: space-around;
  color: var(--text-secondary);
  text-align: center;
}

.counts div {
  display: flex;
  flex-direction: column-reverse;
}

.counts dd {
  color: var(--text-primary);
  font-size: 24px;
  font-weight: 600;
}

.notice {
  justify-items: center;
  gap: 8px;
  padding-block: 40px;
  text-align: center;
}

.notice h1 {
  margin-top: 12px;
  font-size: 22px;
}
