// npm run -s pair -- NAME
import { pair } from '../../apps/api/src/cli/pair';

export default (words: string[]): Promise<void> => pair(words.join(' '));
