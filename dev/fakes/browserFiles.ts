import type { FileSharer, PdfPrinter } from "@/services/types";

function downloadFile(url: string, fileName: string): Promise<void> {
  Object.assign(document.createElement("a"), { href: url, download: fileName }).click();
  return Promise.resolve();
}

/** A page cannot print to a file, so the "PDF" is the HTML that a phone would print. */
export const browserPdfPrinter: PdfPrinter = {
  printHtml: (html) => Promise.resolve(URL.createObjectURL(new Blob([html], { type: "text/html" }))),
};

/** Downloads the file instead of opening a share sheet. */
export const browserFileSharer: FileSharer = {
  shareFile: (uri, { baseName, type }) => downloadFile(uri, `${baseName}.${type === "pdf" ? "html" : type}`),
  shareText: (text, { baseName, type }) => downloadFile(URL.createObjectURL(new Blob([text])), `${baseName}.${type}`),
};
