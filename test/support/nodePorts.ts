import { createNodeArchives } from './nodeArchives';
import { nodeDatabase } from './nodeDatabase';
import { createNodeDevice } from './nodeDevice';
import { createNodeFiles } from './nodeFiles';
import { createNodeDocuments, createNodePhotoPicker } from './nodePickers';
import { createNodePurchases } from './nodePurchases';
import { createNodePdf, createNodeShare } from './nodeSharing';

export { TEST_TODAY } from './nodeDevice';

export function createNodePorts(rootDirectory) {
  const files = createNodeFiles(rootDirectory);
  return {
    database: nodeDatabase,
    files,
    device: createNodeDevice(),
    share: createNodeShare(files),
    photoPicker: createNodePhotoPicker(files),
    purchases: createNodePurchases(),
    documents: createNodeDocuments(files, `${rootDirectory}/saved`),
    archives: createNodeArchives(files),
    pdf: createNodePdf(files),
  };
}
