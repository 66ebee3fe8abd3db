import {observer} from 'mobx-react-lite';

const MAX_ITEM_COUNT = 3;

const SharedItem = ({item: {title, text, fileName, content, mimeType}}) => (
  <details>
    <summary>{fileName ?? title}</summary>
    {fileName && (
      <a
        download={fileName}
        href={`data:${mimeType};charset=utf-8,${encodeURIComponent(content)}`}>
        Download
      </a>
    )}
    <pre>{content ?? text}</pre>
  </details>
);

/** What the app handed to other apps and to the crash service. */
export const DeviceOutput = observer(({sharing, links, crashReporter}) => (
  <section>
    <h2>Shared files, opened links and crash reports</h2>
    {sharing.state.shared.slice(-MAX_ITEM_COUNT).map((item, index) => (
      <SharedItem key={index} item={item} />
    ))}
    {links.state.opened.slice(-MAX_ITEM_COUNT).map((link, index) => (
      <p key={index}>Opened {Object.values(link).join(' ')}</p>
    ))}
    {crashReporter.state.reports.slice(-MAX_ITEM_COUNT).map((report, index) => (
      <p key={index}>Crash: {report.message}</p>
    ))}
  </section>
));
