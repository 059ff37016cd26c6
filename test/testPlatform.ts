import { createElement } from 'react';
import type {
  DisplayPort,
  GradientProps,
  PageLayout,
  PdfPort,
  Platform,
  SharePort,
} from '../platform/ports';
import { createFflateZip } from './fflateZip';
import { createMemoryDatabases, type MemoryDatabases } from './memoryDatabases';
import { createMemoryFileSystem, type MemoryFileSystem } from './memoryFileSystem';
import { recordFile, type RecordedFile } from './recordedFile';
import {
  createScriptedFilePicker,
  createScriptedPhotoPicker,
  type ScriptedFilePicker,
  type ScriptedPhotoPicker,
} from './scriptedPickers';

/** To make a port fail, spy on it: `jest.spyOn(platform.files, 'writeText')`. */
interface TestPlatform extends Platform {
  databases: MemoryDatabases;
  files: MemoryFileSystem;
  photoPicker: ScriptedPhotoPicker;
  filePicker: ScriptedFilePicker;
  pdf: PdfPort & { renderedDocuments: { html: string; page: PageLayout; targetPath: string }[] };
  share: SharePort & { sharedFiles: RecordedFile[] };
  display: DisplayPort & { isSplashVisible: boolean; isKeepAwakeEnabled: boolean };
}

export function createTestPlatform(): TestPlatform {
  const files = createMemoryFileSystem();

  const platform: TestPlatform = {
    databases: createMemoryDatabases(),
    files,
    photoPicker: createScriptedPhotoPicker(files),
    filePicker: createScriptedFilePicker(files),
    pdf: {
      renderedDocuments: [],
      async renderPdf(options) {
        files.writeBytes(options.targetPath, Buffer.from('%PDF-1.4\n%%EOF\n'));
        platform.pdf.renderedDocuments.push(options);
      },
      removeTemporaryFiles: () => Promise.resolve(),
    },
    share: {
      sharedFiles: [],
      async shareFiles({ paths, mimeType }) {
        if (paths.length === 0) throw new Error('paths must not be empty');
        platform.share.sharedFiles.push(...paths.map(path => recordFile(files, path, mimeType)));
      },
    },
    zip: createFflateZip(files),
    display: {
      isSplashVisible: true,
      isKeepAwakeEnabled: false,
      async hideSplash() {
        platform.display.isSplashVisible = false;
      },
      setKeepAwake(isEnabled) {
        platform.display.isKeepAwakeEnabled = isEnabled;
      },
    },
    Gradient,
  };
  return platform;
}

/** Renders a host element by name, so that logic tests do not load React Native. */
function Gradient(props: GradientProps) {
  return createElement('View', { ...props, testID: 'gradient' });
}
