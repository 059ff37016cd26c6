function getElement<Type extends HTMLElement>(id: string, elementClass: new () => Type): Type {
  const element = document.getElementById(id);
  if (!(element instanceof elementClass)) throw new Error(`No ${elementClass.name} with id ${id}`);
  return element;
}

/** The elements of index.html. */
export const page = {
  app: getElement('app', HTMLElement),
  status: getElement('status', HTMLElement),
  sampleDataButton: getElement('load-sample-data', HTMLButtonElement),
  denyPhotoAccessCheckbox: getElement('deny-photo-access', HTMLInputElement),
  keepAwakeIndicator: getElement('keep-awake', HTMLElement),
};
