// Scans a made-up page while the student is still aiming, so that the first photo finds the shaders
// compiled and the analysis warm.
import { suggestedFraming } from '@mistake-journal/scanner';
import type { Scanner } from '@mistake-journal/scanner/engine';
import { onCanvas } from './browserHost';

const SIZE = { width: 450, height: 600 };

export async function warmUp(scanner: Scanner): Promise<void> {
  const photo = await onCanvas(SIZE, (context) => {
    context.fillStyle = '#765';
    context.fillRect(0, 0, SIZE.width, SIZE.height);
    context.fillStyle = '#ddd';
    context.fill(new Path2D('M70 50L390 60L410 550L40 540Z'));
    context.fillStyle = '#222';
    for (let y = 100; y < 500; y += 16)
      context.fillText('1. Solve 2x + 3 = 7. '.repeat(3), 90, y, 270);
    return context.canvas.convertToBlob({ type: 'image/jpeg' });
  });
  const input = { uri: URL.createObjectURL(photo), name: 'A test page' };
  const framing = suggestedFraming(await scanner.find(input));
  await scanner.render(input, { ...framing, filter: 'clean' });
  await scanner.release();
  URL.revokeObjectURL(input.uri);
}
