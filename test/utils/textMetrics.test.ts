import { estimateTextWidth } from '../../src/utils/textMetrics';
import { measureText } from '../support/svgGeometry';

const ASCII = Array.from({ length: 95 }, (_, index) => String.fromCharCode(32 + index));

test.each(['Inter-Regular', 'Inter-SemiBold'])(
  'no character of %s is wider than its estimate',
  font => {
    const widerCharacters = [...ASCII, ...'₂₃⁺⁻−–↑↓±×÷·’'].filter(
      character => measureText(character, font, 100) > estimateTextWidth(character, 100),
    );
    expect(widerCharacters).toEqual([]);
  },
);
