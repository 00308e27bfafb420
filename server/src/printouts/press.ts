import { MessageChannel } from 'node:worker_threads';
import { Injectable, type OnApplicationShutdown } from '@nestjs/common';
import { Workers } from '../platform/workers.ts';
import type { DrawnDocument, PrintedDocument } from './pdf/document.ts';
import type { DrawingTask } from './pdf/draw.worker.ts';

/** Draws on another thread, which alone loads pdfkit and the fonts. */
@Injectable()
export class Press implements OnApplicationShutdown {
  private readonly workers = new Workers<DrawingTask | null, DrawnDocument>(
    'printouts/pdf/draw.worker',
    // V8 sizes its heap by the limits, and would otherwise keep hundreds of megabytes of garbage.
    {
      resourceLimits: {
        maxOldGenerationSizeMb: 512,
        maxYoungGenerationSizeMb: 12,
      },
    },
  );

  /** Has a thread load its code, which takes about as long as reading a ward's records. */
  async start(): Promise<void> {
    await this.workers.run(null, { name: 'load' });
  }

  async draw(
    document: PrintedDocument,
    onPartsDrawn: (count: number) => void,
    signal: AbortSignal,
  ): Promise<DrawnDocument> {
    const { port1: heard, port2: progress } = new MessageChannel();
    heard.on('message', onPartsDrawn);
    try {
      return await this.workers.run(
        { document, progress },
        { transferList: [progress], signal },
      );
    } finally {
      heard.close();
    }
  }

  onApplicationShutdown(): Promise<void> {
    return this.workers.close();
  }
}
