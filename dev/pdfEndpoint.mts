import * as z from 'zod/mini';

export const PDF_ENDPOINT = '/preview/pdf';

export const pdfRequestSchema = z.object({
  html: z.string(),
  page: z.object({ width: z.number(), height: z.number(), margin: z.number() }),
});

export type PdfRequest = z.infer<typeof pdfRequestSchema>;
