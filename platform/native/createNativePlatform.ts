import type { Platform } from '../ports';
import { databases } from './databases';
import { display } from './display';
import { filePicker } from './filePicker';
import { fileSystem } from './fileSystem';
import Gradient from './Gradient';
import { pdf } from './pdf';
import { photoPicker } from './photoPicker';
import { share } from './share';
import { zip } from './zip';

export function createNativePlatform(): Platform {
  return {
    databases,
    files: fileSystem,
    photoPicker,
    filePicker,
    pdf,
    share,
    zip,
    display,
    Gradient,
  };
}
