import { checkAndroidPermissions } from './native/checkAndroidPermissions';
import { checkAndroidResources } from './native/checkAndroidResources';
import { checkColors } from './native/checkColors';
import { checkAutolinking, checkCodegen, readLinkedPackages } from './native/checkLinking';
import {
  checkAssetCatalog,
  checkInfoPlist,
  checkPrivacyManifest,
} from './native/checkIosResources';
import { checkXcodeProject } from './native/checkXcodeProject';

const linkedPackages = readLinkedPackages();

// Each check throws at its first failure.
const checks: Record<string, () => void> = {
  autolinking: () => checkAutolinking(linkedPackages),
  codegen: () => checkCodegen(linkedPackages),
  'Android resources': checkAndroidResources,
  'Android release permissions': () => checkAndroidPermissions(linkedPackages),
  'Xcode project and version': checkXcodeProject,
  'iOS Info.plist and translations': checkInfoPlist,
  'iOS privacy manifest': checkPrivacyManifest,
  'iOS asset catalog and launch screen': checkAssetCatalog,
  'native colors': checkColors,
};

for (const [name, runCheck] of Object.entries(checks)) {
  try {
    runCheck();
    console.log(`PASS ${name}`);
  } catch (error) {
    console.error(`FAIL ${name}: ${error}`);
    process.exitCode = 1;
  }
}
