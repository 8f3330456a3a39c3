import type {ComponentType, Ref} from 'react';

export type CameraProblem = 'denied' | 'unavailable';

export interface ScannedCode {
  /** May hold a password: parse it at once and let it go. */
  payload: string;
  /** EAN, UPC or ITF-14, which name a product and never a unit. */
  productBarcode: boolean;
}

export interface ViewfinderProps {
  active: boolean;
  torch: boolean;
  onProblem(problem: CameraProblem): void;
}

export interface CodeScannerProps extends ViewfinderProps {
  /** Called again and again while codes are in view. */
  onCodes(codes: ScannedCode[]): void;
}

export interface Shutter {
  /** Resolves to the path of a temporary file, which the caller removes. */
  capture(): Promise<string>;
}

export interface PhotoCameraProps extends ViewfinderProps {
  ref: Ref<Shutter>;
}

export interface PdfViewProps {
  path: string;
  onError(): void;
}

export interface WebPageProps {
  url: string;
  onLoad(): void;
  onError(): void;
}

export interface DatePickerProps {
  visible: boolean;
  value: Date;
  locale: string;
  dark: boolean;
  confirmLabel: string;
  cancelLabel: string;
  onPick(date: Date): void;
  onCancel(): void;
}

/** Views that only a host can draw. All but the date picker fill their parent. */
export interface NativeViews {
  /** The two cameras ask for permission when they mount. */
  CodeScanner: ComponentType<CodeScannerProps>;
  PhotoCamera: ComponentType<PhotoCameraProps>;
  PdfView: ComponentType<PdfViewProps>;
  WebPage: ComponentType<WebPageProps>;
  DatePicker: ComponentType<DatePickerProps>;
}
