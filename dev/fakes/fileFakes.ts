import type { View } from "react-native";
import type { FileSharer, PdfPrinter, SharedFileName, ViewCapture } from "@/services/types";

export class FakeFileSharer implements FileSharer {
  /** `content` is the text, or the URI of the file. */
  readonly sharedFiles: { fileName: string; content: string }[] = [];
  isFailing = false;

  shareFile(uri: string, name: SharedFileName): Promise<void> {
    return this.shareText(uri, name);
  }

  shareText(content: string, { baseName, type }: SharedFileName): Promise<void> {
    if (this.isFailing) return Promise.reject(new Error("The share sheet could not be opened."));
    this.sharedFiles.push({ fileName: `${baseName}.${type}`, content });
    return Promise.resolve();
  }
}

export class FakeViewCapture implements ViewCapture {
  readonly captures: { view: View; widthPx: number; heightPx: number }[] = [];
  isFailing = false;

  capturePng(view: View, size: { widthPx: number; heightPx: number }): Promise<string> {
    if (this.isFailing) return Promise.reject(new Error("The view could not be captured."));
    this.captures.push({ view, ...size });
    return Promise.resolve(`file:///capture-${this.captures.length}.png`);
  }
}

export class FakePdfPrinter implements PdfPrinter {
  readonly documents: { html: string; widthPt: number; heightPt: number }[] = [];

  printHtml(html: string, page: { widthPt: number; heightPt: number }): Promise<string> {
    this.documents.push({ html, ...page });
    return Promise.resolve(`file:///print-${this.documents.length}.pdf`);
  }
}
