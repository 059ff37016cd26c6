import { pickBackup } from '../../services/backup/pickBackup';
import { restoreBackup } from '../../services/backup/restoreBackup';
import { saveBackup } from '../../services/backup/saveBackup';
import { shareShoppingList } from '../../services/bottles/shoppingList';
import * as csvExports from '../../services/exports/csvExports';
import * as pdfExports from '../../services/exports/pdfExports';
import { importInventory, pickInventoryFile } from '../../services/imports/inventoryImport';
import { importScheme, pickSchemeFile } from '../../services/imports/schemeImport';
import { sweepOrphanedFiles } from '../../services/orphanedFiles';
import * as photos from '../../services/photos/photos';
import { discardPickedPhoto, pickPhoto } from '../../services/photos/pickedPhotos';
import { deleteAllData } from '../../services/settings/deleteAllData';
import { updateSettings } from '../../services/settings/settings';
import { createArchive, pickArchive } from '../backups';
import { buildBottle } from '../builders';
import { createFilledContext } from '../filledLibrary';
import { readRows } from '../testContext';
import { defineAction } from './defineAction';

/** Makes the file picker return the layer CSV of another library. */
async function offerSchemeFile({ context }) {
  const friend = await createFilledContext();
  const [scheme] = await readRows(friend, 'schemes');
  await csvExports.exportLayers(friend, scheme.id);
  const [{ name, bytes }] = friend.platform.share.sharedFiles;
  context.platform.filePicker.nextPick = { name, content: bytes };
}

export const FILE_ACTIONS = [
  defineAction(pickPhoto),
  defineAction(discardPickedPhoto, ({ context }) => pickPhoto(context)),
  defineAction(photos.addPhoto, async ({ context, choose, chooseRow }) => {
    const ownerType = choose(['miniature', 'project', 'layer']);
    return {
      owner: { ownerType, ownerId: chooseRow(`${ownerType}s`).id },
      pickedPhoto: (await pickPhoto(context)).pickedPhoto,
      fields: { kind: 'before', caption: '' },
    };
  }),
  defineAction(photos.updatePhoto, ({ chooseRow }) => ({
    photoId: chooseRow('photos').id,
    fields: { kind: 'test', caption: 'In daylight' },
  })),
  defineAction(photos.setCoverPhoto, ({ chooseRow }) => {
    const { id, ownerId } = chooseRow('photos', photo => photo.ownerType === 'project');
    return { projectId: ownerId, photoId: id };
  }),
  defineAction(photos.removePhoto, ({ chooseRow }) => chooseRow('photos').id),

  defineAction(csvExports.exportInventory),
  defineAction(csvExports.exportLayers, ({ chooseRow }) => chooseRow('schemes').id),
  defineAction(csvExports.exportAllData),
  defineAction(pdfExports.exportPaintCard, ({ chooseRow }) => chooseRow('schemes').id),
  defineAction(pdfExports.exportPaintedCard, ({ chooseRow }) => chooseRow('miniatures').id),
  defineAction(pdfExports.exportProjectBrief, ({ chooseRow }) => chooseRow('projects').id),
  defineAction(shareShoppingList),

  defineAction(pickInventoryFile, ({ context }) => {
    context.platform.filePicker.nextPick = { name: 'paints.csv', content: 'name\nNuln Oil\n' };
  }),
  defineAction(
    (context, additions) => importInventory(context, () => {}, additions),
    () => new Map([buildBottle(), buildBottle()].map(fields => [fields.id, { fields }])),
    importInventory.name,
  ),
  defineAction(pickSchemeFile, offerSchemeFile),
  defineAction(importScheme, async choices => {
    await offerSchemeFile(choices);
    return pickSchemeFile(choices.context);
  }),

  defineAction(updateSettings, ({ chooseRow }) => ({
    dropLabel: 'brushloads',
    handbookProjectId: chooseRow('projects').id,
  })),
  defineAction(saveBackup),
  defineAction(
    ({ platform }, archive) => pickArchive(platform, archive),
    ({ context }) => createArchive(context),
    pickBackup.name,
  ),
  defineAction(restoreBackup, async ({ context }) =>
    pickArchive(context.platform, await createArchive(await createFilledContext())),
  ),
  defineAction(deleteAllData),
  defineAction(sweepOrphanedFiles, ({ context }) => csvExports.exportInventory(context)),
];
