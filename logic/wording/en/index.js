import account from './account.json' with {type: 'json'};
import attachments from './attachments.json' with {type: 'json'};
import common from './common.json' with {type: 'json'};
import device from './device.json' with {type: 'json'};
import engagements from './engagements.json' with {type: 'json'};
import exporting from './exporting.json' with {type: 'json'};
import importFiles from './importFiles.json' with {type: 'json'};
import importLog from './importLog.json' with {type: 'json'};
import importing from './importing.json' with {type: 'json'};
import library from './library.json' with {type: 'json'};
import paper from './paper.json' with {type: 'json'};
import profile from './profile.json' with {type: 'json'};
import pulpit from './pulpit.json' with {type: 'json'};
import scripture from './scripture.json' with {type: 'json'};
import sermonDetail from './sermonDetail.json' with {type: 'json'};
import sermonEditor from './sermonEditor.json' with {type: 'json'};
import settings from './settings.json' with {type: 'json'};
import statistics from './statistics.json' with {type: 'json'};
import studyHelp from './studyHelp.json' with {type: 'json'};
import sync from './sync.json' with {type: 'json'};
import tidy from './tidy.json' with {type: 'json'};
import versions from './versions.json' with {type: 'json'};
import welcome from './welcome.json' with {type: 'json'};

export default {
  account,
  attachments,
  common,
  device,
  engagements,
  exporting,
  importFiles,
  importLog,
  importing,
  library,
  paper,
  profile,
  pulpit,
  scripture,
  sermonDetail,
  sermonEditor,
  settings,
  statistics,
  studyHelp,
  sync,
  tidy,
  versions,
  welcome,
};
