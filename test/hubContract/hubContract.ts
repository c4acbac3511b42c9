import { describeActionContract } from './actionContract';
import { describeClientContract } from './clientContract';
import { setUpContractHub, type StartContractHub } from './contractHub';
import { describeCelsiusContract, describeFahrenheitContract } from './thermostatContract';

/** The behavior that Tino relies on, which both Home Assistant and dev/fakeHub must have. */
export function describeHubContract(startHub: StartContractHub) {
  describe('a hub in °C', () => {
    const hub = setUpContractHub(startHub, '°C');
    describeClientContract(hub);
    describeActionContract(hub);
    describeCelsiusContract(hub);
  });

  describe('a hub in °F', () => {
    describeFahrenheitContract(setUpContractHub(startHub, '°F'));
  });
}
