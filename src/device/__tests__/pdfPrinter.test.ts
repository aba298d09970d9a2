import { printToFileAsync } from "expo-print";
import { Platform } from "react-native";
import { createPdfPrinter } from "../pdfPrinter";

jest.mock("expo-print", () => ({ printToFileAsync: jest.fn() }));

const HTML = "<html><head><style>@page { margin: 36pt; }</style></head><body>Diary</body></html>";
const PDF_URI = "file:///cache/Print/1.pdf";

async function printA4() {
  jest.mocked(printToFileAsync).mockResolvedValue({ uri: PDF_URI, numberOfPages: 1 });
  const uri = await createPdfPrinter().printHtml(HTML, { widthPt: 595, heightPt: 842, marginPt: 36 });
  return { uri, options: jest.mocked(printToFileAsync).mock.lastCall?.[0] };
}

it("returns the URI of the PDF", async () => {
  expect((await printA4()).uri).toBe(PDF_URI);
});

it("passes the page size", async () => {
  expect((await printA4()).options).toMatchObject({ width: 595, height: 842 });
});

if (Platform.OS === "ios") {
  it("passes the margins as an option", async () => {
    expect((await printA4()).options?.margins).toEqual({ top: 36, right: 36, bottom: 36, left: 36 });
  });

  it("resets the CSS margins, so that they do not apply twice", async () => {
    expect((await printA4()).options?.html).toBe(`${HTML}<style>@page { margin: 0; }</style>`);
  });
} else {
  it("keeps the CSS margins", async () => {
    expect((await printA4()).options?.html).toBe(HTML);
  });

  it("ignores the system font scale", async () => {
    expect((await printA4()).options?.textZoom).toBe(100);
  });
}
