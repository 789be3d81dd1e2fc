// Loads the decoder with the page, so that scanning works if the connection goes before Scan opens.
import '../Viewfinder';
import '../Viewfinder/sampleCodes';
import './hiddenScreens.css';
import { startRuntime } from '../../contexts/runtime';

// SQLite's worker takes long to start, so it does so while React draws.
startRuntime();
