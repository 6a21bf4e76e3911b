import { withoutEmoji } from './emoji';

test.each([
  ['Fix 🧪', 'Fix •'],
  ['👩🏽‍🔬 at work', '• at work'],
  ['🇯🇵 Neopan', '• Neopan'],
  ['Bath 1️⃣', 'Bath 1'],
  ['Stop ⚠️', 'Stop •'],
  ['Tri-X® 400 · 20 °C → 定着 #1', 'Tri-X® 400 · 20 °C → 定着 #1'],
])('%j becomes %j', (text, plain) => {
  expect(withoutEmoji(text)).toBe(plain);
});
