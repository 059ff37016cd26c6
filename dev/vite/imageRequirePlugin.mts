import type { Plugin } from 'vite';

const IMAGE_REQUIRE = /require\(['"][^'"]+\.png['"]\)/;

/** Libraries expect `require('x.png')` to return the image source, as it does under Metro. */
export function imageRequirePlugin(): Plugin {
  return {
    name: 'ferrule:image-require',
    enforce: 'pre',
    transform: {
      filter: { id: /\.js$/, code: IMAGE_REQUIRE },
      handler: code => ({
        code: code.replace(new RegExp(IMAGE_REQUIRE, 'g'), '(image => image.default ?? image)($&)'),
        map: null,
      }),
    },
  };
}
